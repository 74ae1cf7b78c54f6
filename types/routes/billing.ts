export type BillingRouteParams = {
  Plan: { reason: 'avatar' | 'tokens' } | undefined;
  TokenHistory: undefined;
};
