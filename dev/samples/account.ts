// SEAM
export async function sampleAccount(): Promise<void> {}
