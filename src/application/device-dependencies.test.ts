import { Linking, Platform } from 'react-native';

import { deviceDependencies } from './device-dependencies';

const database = {
  execAsync: jest.fn(),
  runAsync: jest.fn(),
  getAllAsync: jest.fn(),
  closeAsync: jest.fn(),
};
const mockOpenDatabase = jest.fn().mockResolvedValue(database);

jest.mock('expo-file-system', () => require('../../test/support/fake-expo-file-system'));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: (...args: unknown[]) => mockOpenDatabase(...args),
}));

describe('openConnection', () => {
  it('opens its own connection to a database in Documents/journal', async () => {
    await deviceDependencies.openConnection();

    expect(mockOpenDatabase).toHaveBeenCalledWith(
      'journal.db',
      { useNewConnection: true },
      'file:///Documents/journal/',
    );
  });

  it('binds a blob as one positional parameter', async () => {
    const connection = await deviceDependencies.openConnection();
    const blob = Uint8Array.of(1, 2);

    await connection.runStatement('UPDATE LockConfig SET salt = ?', [blob]);

    expect(database.runAsync).toHaveBeenCalledWith('UPDATE LockConfig SET salt = ?', [blob]);
  });

  it('returns the rows of a query', async () => {
    const connection = await deviceDependencies.openConnection();
    database.getAllAsync.mockResolvedValue([{ name: 'sea' }]);

    expect(await connection.selectRows('SELECT name FROM Tag')).toEqual([{ name: 'sea' }]);
  });

  it('keeps SQLite’s error message, which identifies a full disk', async () => {
    const connection = await deviceDependencies.openConnection();
    database.execAsync.mockRejectedValue(new Error('Error code 13: database or disk is full'));

    await expect(connection.executeScript('COMMIT')).rejects.toThrow('Error code 13');
  });

  it('closes the native database', async () => {
    const connection = await deviceDependencies.openConnection();

    await connection.close();

    expect(database.closeAsync).toHaveBeenCalledTimes(1);
  });
});

it('opens the app’s page in the system settings', async () => {
  await deviceDependencies.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('expects pickers to report the background on Android only', () => {
  expect(deviceDependencies.pickersReportBackground).toBe(Platform.OS === 'android');
});
