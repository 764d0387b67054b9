// SEAM
export async function sampleTravel(): Promise<void> {}
