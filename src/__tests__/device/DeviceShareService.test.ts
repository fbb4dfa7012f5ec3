import Share from 'react-native-share';
import { DeviceShareService } from '../../device/DeviceShareService';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const service = new DeviceShareService({ getUri: path => `file://${path}` });
const file = { path: '/caches/round.mp4', mimeType: 'video/mp4' };

describe('DeviceShareService', () => {
  it('reports a completed share', async () => {
    Share.open.mockResolvedValue({ success: true });

    expect(await service.shareFile(file)).toBe('shared');
  });

  it("shares the file's URI and type", async () => {
    Share.open.mockResolvedValue({ success: true });

    await service.shareFile(file);

    expect(Share.open).toHaveBeenLastCalledWith(
      expect.objectContaining({
        url: 'file:///caches/round.mp4',
        type: 'video/mp4',
      }),
    );
  });

  it('reports a closed sheet as dismissed', async () => {
    Share.open.mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: false, dismissedAction: true };
    });

    expect(await service.shareFile(file)).toBe('dismissed');
  });
});
