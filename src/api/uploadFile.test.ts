import { useSessionStore } from '../stores/sessionStore';
import '../testing/apiMock';
import { uploadFile } from './uploadFile';

const mockUpload = jest.fn();
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ upload: mockUpload })) }));

const REQUEST = { method: 'post', url: '/api/v1/files', uri: 'file:///photo.jpg' } as const;

it('sends the token and the encoded query, and resolves with the body', async () => {
  useSessionStore.setState({ session: { token: 'abc', userId: 'user-sam' } });
  mockUpload.mockResolvedValue({ status: 201, body: '{"id":"1"}' });

  const body = await uploadFile({ ...REQUEST, query: { fileName: 'a&b.txt' } });

  expect(body).toEqual({ id: '1' });
  expect(mockUpload).toHaveBeenCalledWith(
    expect.stringMatching(/^http.*\/api\/v1\/files\?fileName=a%26b\.txt$/),
    expect.objectContaining({ headers: expect.objectContaining({ Authorization: 'Bearer abc' }) }),
  );
});

it.each([
  [413, '{"code":"file_too_large"}', { code: 'file_too_large', isTransient: false }],
  [502, '<html>Bad Gateway</html>', { code: 'unknown', isTransient: true }],
])('rejects status %i with an ApiError', async (status, body, expected) => {
  mockUpload.mockResolvedValue({ status, body });

  await expect(uploadFile(REQUEST)).rejects.toMatchObject(expected);
});

it('reports a failed connection as a network error', async () => {
  mockUpload.mockRejectedValue(new Error('Connection reset'));

  await expect(uploadFile(REQUEST)).rejects.toMatchObject({ code: 'network' });
});
