/** A promise that the release makes. It holds when there are no faults. */
export type Check = { promise: string; faults: string[] };

export const faultUnless = (holds: boolean, fault: string): string[] => (holds ? [] : [fault]);
