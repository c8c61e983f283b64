const SUPPORT_MOOD_IDS = ['sadness', 'grief', 'loneliness', 'anxiety', 'fear'];

/** Whether "Talk to someone" shows under a text drawn for the mood. */
export function shouldOfferSupport(moodId: string): boolean {
  return SUPPORT_MOOD_IDS.includes(moodId);
}
