import type { JournalDependencies } from '@/application/open-journal';
import type { ClosableSqlConnection, SqlValue } from '@/infrastructure/database/sql-connection';

import { FakeBackupStorage } from './fake-backup-storage';
import { fakeImageRenderer } from './fake-image-renderer';
import { FakePhotoLibrary } from './fake-photo-library';
import { FaultInjector, type WriteStepKind } from './fault-injector';
import { createMemoryFileStore } from './memory-file-store';
import { nodeCrypto, nodeRandomSource } from './node-crypto';
import { openSqlJsConnection, type SqlJsConnection } from './sql-js-connection';
import { TestClock } from './test-clock';

export interface TestDeviceOptions {
  /** The content of an existing database file. */
  readonly databaseBytes?: Uint8Array;
  /** Speeds up a test that repeats the same SQL thousands of times. */
  readonly cachesStatements?: boolean;
  /** Replaces individual fakes, such as `imageRenderer` or `pickersReportBackground`. */
  readonly overrides?: Partial<JournalDependencies>;
}

/** A phone's storage and hardware in memory. Its data outlives each launch of the app. */
export class TestDevice {
  readonly clock = new TestClock();
  readonly faults = new FaultInjector();
  readonly photoLibrary = new FakePhotoLibrary();
  readonly backupStorage = new FakeBackupStorage();
  /** The file store's directory, by file name. */
  readonly files = new Map<string, Uint8Array>();
  filesDirectoryUri = 'file:///documents/journal/files';
  availableByteCount = 64 * 1024 ** 3;
  /** Awaited before each database read, for example to delay loading. */
  beforeDatabaseRead: (sql: string) => void | Promise<void> = () => undefined;
  /** The dependencies of the current launch. `terminateApp` replaces them. */
  dependencies: JournalDependencies;

  private connection: SqlJsConnection | null = null;
  private closedDatabaseBytes: Uint8Array | undefined;
  private launchCount = 0;

  constructor(private readonly options: TestDeviceOptions) {
    this.closedDatabaseBytes = options.databaseBytes;
    this.dependencies = this.createDependencies();
  }

  /** Ends the app's process without warning: the earlier `dependencies` can no longer write. */
  terminateApp(): void {
    this.closeConnection();
    this.launchCount += 1;
    this.faults.isKilled = false;
    this.dependencies = this.createDependencies();
  }

  getDatabaseBytes(): Uint8Array {
    return this.connection?.exportBytes() ?? this.closedDatabaseBytes ?? new Uint8Array();
  }

  /** Runs SQL directly, bypassing the app and the injected faults. */
  executeSql<Row = Record<string, SqlValue>>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    if (!this.connection) throw new Error('The database is not open');
    return this.connection.selectRows<Row>(sql, parameters);
  }

  private closeConnection(): void {
    if (!this.connection) return;
    this.closedDatabaseBytes = this.connection.exportBytes();
    void this.connection.close();
    this.connection = null;
  }

  private createDependencies(): JournalDependencies {
    const launchIndex = this.launchCount;
    const assertRunning = (): void => {
      if (this.faults.isKilled || launchIndex !== this.launchCount) {
        throw new Error('The app process has ended');
      }
    };
    const checkWriteStep = (stepKind: WriteStepKind): void => {
      assertRunning();
      this.faults.checkWriteStep(stepKind);
    };
    return {
      openConnection: () => this.openConnection(assertRunning, checkWriteStep),
      fileStore: createMemoryFileStore({
        files: this.files,
        checkWriteStep,
        getDirectoryUri: () => this.filesDirectoryUri,
        getAvailableByteCount: () => (this.faults.isStorageFull ? 0 : this.availableByteCount),
      }),
      photoPicker: this.photoLibrary.picker,
      backupFilePicker: this.backupStorage.picker,
      imageProcessor: this.photoLibrary.processor,
      imageRenderer: fakeImageRenderer,
      nativeCrypto: nodeCrypto,
      randomSource: nodeRandomSource,
      clock: this.clock,
      pickersReportBackground: false,
      ...this.options.overrides,
    };
  }

  private async openConnection(
    assertRunning: () => void,
    checkWriteStep: (stepKind: WriteStepKind) => void,
  ): Promise<ClosableSqlConnection> {
    this.closeConnection();
    const connection = await openSqlJsConnection(this.closedDatabaseBytes, this.options);
    this.connection = connection;
    return {
      executeScript: async (sql) => {
        // These statements write nothing, so only the end of the process stops them.
        if (/^\s*(ROLLBACK|PRAGMA foreign_keys)/.test(sql)) assertRunning();
        else checkWriteStep('sql');
        // Consecutive saves get distinct timestamps, also under fake timers.
        if (sql === 'COMMIT') this.clock.advanceTime(1);
        await connection.executeScript(sql);
      },
      runStatement: async (sql, parameters) => {
        checkWriteStep('sql');
        await connection.runStatement(sql, parameters);
      },
      selectRows: async (sql, parameters) => {
        await this.beforeDatabaseRead(sql);
        assertRunning();
        return connection.selectRows(sql, parameters);
      },
      close: async () => this.closeConnection(),
    };
  }
}

export function createTestDevice(options: TestDeviceOptions = {}): TestDevice {
  return new TestDevice(options);
}
