// SEAM
export async function sampleActionItems(): Promise<void> {}
