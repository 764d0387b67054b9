// SEAM
export async function sampleAgendas(): Promise<void> {}
