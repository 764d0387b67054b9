// SEAM
export async function sampleReader(): Promise<void> {}
