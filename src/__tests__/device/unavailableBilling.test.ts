import { billing } from '@/device/unavailableBilling';

test.each([
  ['getPlans', () => billing.getPlans()],
  ['purchase', () => billing.purchase('monthly')],
  ['restore', () => billing.restore()],
  ['getEntitlement', () => billing.getEntitlement()],
  ['openManage', () => billing.openManage()],
])('%s rejects, as for an unreachable store', async (_name, callBilling) => {
  await expect(callBilling()).rejects.toThrow('No store is connected');
});
