// SEAM
export async function sampleMeetings(): Promise<void> {}
