import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Linking } from 'react-native';

import { ApiError } from '../../api/ApiError';
import { MAX_UPLOAD_BYTES } from '../../api/attachments';
import { uploadFile } from '../../api/uploadFile';
import { readByteCount, savePendingFile } from '../../services/media/localFiles';
import { speechRecognizer } from '../../services/speechRecognizer';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { CHAT_URL, createThreadSetup, pressButton, typeText } from '../../testing/renderThread';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('../../api/uploadFile');
jest.mock('../../services/media/localFiles', () => ({
  readByteCount: jest.fn(async () => 2048),
  savePendingFile: jest.fn(async () => {}),
  findPendingFileUri: async () => 'file:///pending',
  deletePendingFile: async () => {},
}));

const DENIED_PERMISSION = { granted: false } as never;

async function chooseAction(name: string): Promise<void> {
  pressButton('Add to message');
  await act(async () => pressButton(name));
}

async function pickDocuments(...names: string[]): Promise<void> {
  const assets = names.map((name) => ({ name, uri: `file:///${name}`, lastModified: 0 }));
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  await chooseAction('File');
}

async function sendSelection(caption = ''): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Add a caption'), caption);
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: /^Send/, disabled: false })),
  );
}

async function openThread(...setupArguments: Parameters<typeof createThreadSetup>) {
  const { renderThread, socketServer } = createThreadSetup(...setupArguments);
  await renderThread();
  const getSentPayloads = () =>
    socketServer.receivedEvents
      .filter(({ name }) => name === 'message:send')
      .map(({ payload }) => payload);
  return { getSentPayloads };
}

beforeEach(() => {
  jest.mocked(uploadFile).mockImplementation(async ({ query }) => ({ id: query?.fileName }));
});

describe('files', () => {
  it('sends each file, with the caption on the last', async () => {
    const { getSentPayloads } = await openThread();
    await pickDocuments('a.pdf', 'b.pdf');

    await sendSelection('The menus');

    await waitFor(() =>
      expect(getSentPayloads()).toMatchObject([
        { attachmentId: 'a.pdf', text: '' },
        { attachmentId: 'b.pdf', text: 'The menus' },
      ]),
    );
  });

  it('passes a Co-Parenting caption through the heat check', async () => {
    apiMock.onPost(/heat-check/).reply(() => new Promise(() => {}));
    const { getSentPayloads } = await openThread([], { roomType: 'coparenting' });
    await pickDocuments('bill.pdf');

    await sendSelection('You never pay');

    await waitFor(() => expect(getSentPayloads()).toMatchObject([{ text: '' }]));
    expect(getRequestBodies('post', `${CHAT_URL}/heat-checks`)).toHaveLength(1);
  });

  it('leaves out a file over 25 MB and says so', async () => {
    await openThread();
    jest.mocked(readByteCount).mockResolvedValueOnce(MAX_UPLOAD_BYTES + 1);

    await pickDocuments('film.zip', 'notes.txt');

    expect(screen.getByText('film.zip is over the 25 MB limit.')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(1);
  });

  it('keeps the selection and its caption when the device is full', async () => {
    await openThread();
    jest.mocked(savePendingFile).mockRejectedValueOnce(new Error('No space left'));
    await pickDocuments('a.pdf');

    await sendSelection('The menu');

    expect(screen.getByDisplayValue('The menu')).toBeOnTheScreen();
    expect(uploadFile).not.toHaveBeenCalled();
  });

  it('shows the progress of an upload', async () => {
    await openThread();
    jest.mocked(uploadFile).mockImplementation(({ onProgress }) => {
      onProgress?.(0.4);
      return new Promise(() => {});
    });
    await pickDocuments('a.pdf');

    await sendSelection();

    expect(await screen.findByLabelText('Uploading a.pdf')).toHaveAccessibilityValue({ now: 40 });
  });

  it('aborts the request when the upload is cancelled', async () => {
    await openThread();
    jest.mocked(uploadFile).mockReturnValue(new Promise(() => {}));
    await pickDocuments('a.pdf');
    await sendSelection();

    fireEvent.press(await screen.findByRole('button', { name: 'Cancel upload' }));

    expect(jest.mocked(uploadFile).mock.lastCall?.[0].signal?.aborted).toBe(true);
  });

  it('uploads a refused file again on Retry', async () => {
    const { getSentPayloads } = await openThread();
    const refusal = new ApiError({ code: 'rate_limited', message: '' }, 429);
    jest.mocked(uploadFile).mockRejectedValueOnce(refusal);
    await pickDocuments('a.pdf');
    await sendSelection();

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    await waitFor(() => expect(getSentPayloads()).toMatchObject([{ attachmentId: 'a.pdf' }]));
  });
});

describe('dictation', () => {
  it('appends speech to the typed text', async () => {
    await openThread();
    jest.spyOn(speechRecognizer, 'listenForSpeech').mockImplementationOnce(({ onTranscripts }) => {
      onTranscripts(['see'], false);
      onTranscripts(['see you'], true);
      onTranscripts(['at ate'], false);
      onTranscripts(['at eight'], false);
      return new Promise(() => {});
    });
    typeText('Noor,');

    await chooseAction('Dictate');

    expect(screen.getByDisplayValue('Noor, see you at eight')).toBeOnTheScreen();
  });
});

describe('a denied permission', () => {
  it('offers the photo library in place of the camera', async () => {
    await openThread();
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValueOnce(DENIED_PERMISSION);
    jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: true, assets: null });
    await chooseAction('Camera');

    await act(async () => pressButton('Choose from photos'));

    expect(launchImageLibraryAsync).toHaveBeenCalled();
  });

  it('offers the settings for the microphone', async () => {
    await openThread();
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    jest.mocked(requestRecordingPermissionsAsync).mockResolvedValueOnce(DENIED_PERMISSION);
    await act(async () => pressButton('Record a voice message'));

    pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('offers typing in place of dictation', async () => {
    await openThread();
    jest
      .mocked(ExpoSpeechRecognitionModule.requestPermissionsAsync)
      .mockResolvedValueOnce(DENIED_PERMISSION);

    await chooseAction('Dictate');

    expect(screen.getByText('Dictation is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Type instead' })).toBeOnTheScreen();
  });
});
