// SEAM
export async function sampleSurveys(): Promise<void> {}
