import { clientApi, formApi, SCAN_SIDE, scanApi } from '@studio/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { discardPhoto } from '../../services/photo-upload';
import { failure, fakeServer, onePage } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { ScanFormScreen } from './ScanFormScreen';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('../../services/photo-upload', () => ({
  ...jest.requireActual<object>('../../services/photo-upload'),
  discardPhoto: jest.fn(),
}));

const resize = jest.fn();

async function takePhoto(granted: boolean): Promise<void> {
  const image = { width: 3000, height: 4000, saveAsync: () => Promise.resolve({ uri: 'small' }) };
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);
  jest.mocked(launchCameraAsync).mockResolvedValue({ assets: [{ uri: 'large' }] } as never);
  jest
    .spyOn(ImageManipulator, 'manipulate')
    .mockReturnValue({ resize, renderAsync: () => Promise.resolve(image) } as never);
  const server = fakeServer();
  server.on(formApi.list, () => onePage([]));
  server.on(clientApi.list, () => onePage([]));
  server.on(scanApi.read, () => {
    throw failure.refusal(502, { code: 'scan_failed', message: 'The form could not be read.' });
  });
  await renderScreen(<ScanFormScreen navigation={{ replace: jest.fn() } as never} />);
  fireEvent.press(screen.getByRole('button', { name: 'Take a photo' }));
}

it('falls back to the manual form when the camera is denied', async () => {
  await takePhoto(false);
  expect(await screen.findByText('Open settings')).toBeTruthy();
  expect(screen.getByLabelText('First name')).toBeTruthy();
});

it('shrinks the photo, and deletes both copies even when the read fails', async () => {
  await takePhoto(true);
  expect(await screen.findByText('Scan again')).toBeTruthy();
  expect(screen.getByLabelText('First name')).toBeTruthy();
  expect(resize).toHaveBeenCalledWith({ height: SCAN_SIDE });
  expect(jest.mocked(discardPhoto).mock.calls).toEqual([['large'], ['small']]);
});
