import type { GenAllowanceResponse, GenJobRequest, GenJobResponse } from '@/services/generated/schema';

/** The fields of a request that the user chooses. */
export type GenJobSettings = Required<Omit<GenJobRequest, 'clientRequestId' | 'confirmedCreditCost'>>;

export function getGenJobSettings({ kind, ocId, prompt, style, resultCount, source }: GenJobResponse): GenJobSettings {
  return { kind, ocId, prompt, style, resultCount, source };
}

export function isGenJobActive({ status }: GenJobResponse): boolean {
  return status === 'queued' || status === 'running';
}

/** The free allowance is spent before credits. */
export function calculateCreditCost(allowance: GenAllowanceResponse, resultCount: number): number {
  return Math.max(0, resultCount - allowance.remainingCount) * allowance.creditPrice;
}
