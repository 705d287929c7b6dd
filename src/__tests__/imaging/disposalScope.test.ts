import { withDisposalScope } from '@/imaging/disposalScope';

test('disposes a tracked object only after an asynchronous operation ends', async () => {
  const resource = { dispose: jest.fn() };

  await withDisposalScope(async track => {
    await Promise.resolve(track(resource));
    expect(resource.dispose).not.toHaveBeenCalled();
  });

  expect(resource.dispose).toHaveBeenCalledTimes(1);
});

test('disposes a tracked object when the operation throws', async () => {
  const resource = { dispose: jest.fn() };

  const result = withDisposalScope(track => {
    track(resource);
    throw new Error('The operation failed.');
  });

  await expect(result).rejects.toThrow('The operation failed.');
  expect(resource.dispose).toHaveBeenCalledTimes(1);
});
