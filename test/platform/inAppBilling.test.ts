import { requireNativeModule } from 'expo';

import { createInAppBilling } from '@/platform/inAppBilling';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

function createBilling(nativeModule: object) {
  jest.mocked(requireNativeModule).mockReturnValue(nativeModule);
  return createInAppBilling();
}

it('returns the price that the store formatted for the Pro product', async () => {
  const getDisplayPrice = jest.fn().mockResolvedValue('9,99 €');

  expect(await createBilling({ getDisplayPrice }).getProduct()).toEqual({ displayPrice: '9,99 €' });
  expect(getDisplayPrice).toHaveBeenCalledWith('app.vitalume.pro');
});

it.each([
  ['buyProduct', 'pending'],
  ['restorePurchases', 'cancelled'],
  ['getOwnership', 'revoked'],
] as const)('%s returns the result "%s" for the Pro product', async (methodName, result) => {
  const nativeFunction = jest.fn().mockResolvedValue(result);

  expect(await createBilling({ [methodName]: nativeFunction })[methodName]()).toBe(result);
  expect(nativeFunction).toHaveBeenCalledWith('app.vitalume.pro');
});

it('rejects when the store fails', async () => {
  const getDisplayPrice = jest.fn().mockRejectedValue(new Error('responseCode 2'));

  await expect(createBilling({ getDisplayPrice }).getProduct()).rejects.toThrow('responseCode 2');
});

it('subscribes the callback to ownership changes', () => {
  const addListener = jest.fn();
  const callback = jest.fn();

  createBilling({ addListener }).subscribeToChanges(callback);

  expect(addListener).toHaveBeenCalledWith('onOwnershipChange', callback);
});

it('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  const billing = createBilling({ addListener: () => ({ remove }) });
  const unsubscribe = billing.subscribeToChanges(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
