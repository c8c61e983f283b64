// SCAFFOLD
export const onboardingStates = [];
