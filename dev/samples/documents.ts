// SEAM
export async function sampleDocuments(): Promise<void> {}
