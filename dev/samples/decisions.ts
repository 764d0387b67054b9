// SEAM
export async function sampleDecisions(): Promise<void> {}
