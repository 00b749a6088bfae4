import { uploadFile } from '@/api/uploads';

import { uploadPhoto } from './photos';

jest.useFakeTimers();
jest.mock('@/api/uploads', () => ({ uploadFile: jest.fn() }));

test('a photo is uploaded once, and again if it has waited so long that the server may have swept it', async () => {
  const photo = { name: 'a.jpg', contentType: 'image/jpeg', bytes: 1 };
  for (const url of ['/first', '/second']) jest.mocked(uploadFile).mockResolvedValueOnce({ url } as never);
  expect([await uploadPhoto(photo), await uploadPhoto(photo)]).toEqual(['/first', '/first']);
  jest.advanceTimersByTime(7 * 24 * 60 * 60 * 1000);
  expect(await uploadPhoto(photo)).toBe('/second');
});
