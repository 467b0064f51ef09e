import type { Sharing } from '../../src/services/sharing';

export function createTestSharing(): jest.Mocked<Sharing> {
  return {
    copyText: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
    captureView: jest.fn().mockResolvedValue('captured-png'),
    shareImage: jest.fn().mockResolvedValue(undefined),
    saveImage: jest.fn().mockResolvedValue('saved'),
    printImage: jest.fn().mockResolvedValue(undefined),
  };
}
