// SEAM
export async function sampleDiscussion(): Promise<void> {}
