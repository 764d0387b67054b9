// SEAM
export async function sampleMinutes(): Promise<void> {}
