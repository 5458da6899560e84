import { CodedError, ImportQuestionError, type ImportAnswers } from '@luffline/core';

import type { PickedFile } from '@/ports/files';
import {
  createImportStore,
  type BoatChoice,
  type FileOutcome,
  type ImportCandidate,
  type ImportFile,
  type ImportOptions,
  type ImportStore,
} from '@/store/importStore';

import { isArchiveFile } from '../archive/archiveFile';
import type { ServiceContext } from '../context';
import { assignBoats } from './assignBoats';
import { appendCandidate } from './candidateList';
import { readTrackFile } from './readTrackFile';
import { saveCandidates, type SaveDependencies } from './saveCandidates';

/** Holds one import from the choice of its files until it is saved or discarded. */
export interface Importer {
  store: ImportStore;
  /** Resolves when every file has been read. A file's failure becomes its outcome. */
  addFiles(files: PickedFile[], options?: ImportOptions): Promise<void>;
  /** Reads the file again with the additional `answers`. */
  answerQuestion(fileId: string, answers: ImportAnswers): Promise<void>;
  selectCandidates(candidateIds: string[], isSelected: boolean): void;
  renameCandidate(candidateId: string, name: string): void;
  chooseBoat(boatKey: string, boat: BoatChoice): void;
  /** Sets which boat of a fleet is the sailor's, or that none is. */
  chooseOwnBoat(fleetKey: string, boatKey: string | null): void;
  /** Stores the selected candidates, and resolves to their sessions' ids. */
  saveSelection(): Promise<string[]>;
  /** Stops reading, and empties the store. */
  discardImport(): void;
}

export function createImporter(
  dependencies: SaveDependencies & Pick<ServiceContext, 'i18n'>,
): Importer {
  const { boats, i18n, repositories } = dependencies;
  const { clock, crashReporter, ids } = dependencies.ports;
  const store = createImportStore();
  let activeRun: Promise<void> | null = null;

  function updateFile(fileId: string, getChanges: (file: ImportFile) => Partial<ImportFile>): void {
    store.setState(({ files }) => ({
      files: files.map((file) => (file.id === fileId ? { ...file, ...getChanges(file) } : file)),
    }));
  }

  function updateCandidates(candidateIds: string[], changes: Partial<ImportCandidate>): void {
    store.setState(({ candidates }) => ({
      candidates: candidates.map((candidate) =>
        candidateIds.includes(candidate.id) ? { ...candidate, ...changes } : candidate,
      ),
    }));
  }

  function reportProgress(readFraction: number): void {
    // Each update renders the screen, and the bar cannot show less than one per cent.
    if (Math.abs(readFraction - store.getState().readFraction) >= 0.01)
      store.setState({ readFraction });
  }

  /** Resolves to null when the file has been discarded. */
  async function readFile(importFile: ImportFile): Promise<FileOutcome | null> {
    if (await isArchiveFile(importFile.file)) return { status: 'archive' };
    const isCancelled = (): boolean =>
      store.getState().files.every(({ id }) => id !== importFile.id);
    const fileContent = await readTrackFile(dependencies, importFile, {
      isCancelled,
      onProgress: reportProgress,
    });
    if (!fileContent) return null;

    for (const candidate of fileContent.candidates) {
      await clock.yieldToUi();
      if (isCancelled()) return null;
      store.setState(({ candidates }) => ({ candidates: appendCandidate(candidates, candidate) }));
    }
    return { status: 'read', report: fileContent.report };
  }

  function convertToOutcome(error: unknown): FileOutcome {
    if (error instanceof ImportQuestionError)
      return { status: 'question', question: error.question };
    if (!(error instanceof CodedError)) crashReporter.reportError(error, 'readTrackFile');
    return { status: 'failed', error };
  }

  async function readQueuedFiles(): Promise<void> {
    for (;;) {
      store.setState({ readFraction: 0 });
      await clock.yieldToUi();
      const file = store.getState().files.find(({ outcome }) => outcome.status === 'queued');
      if (!file) break;
      const outcome = await readFile(file).catch(convertToOutcome);
      if (outcome) updateFile(file.id, () => ({ outcome }));
    }
    activeRun = null;
  }

  return {
    store,

    addFiles(pickedFiles, options = store.getState().options) {
      const newFiles = pickedFiles.map((file): ImportFile => ({
        id: ids.createId(),
        file,
        answers: {},
        outcome: { status: 'queued' },
      }));
      store.setState(({ files }) => ({ options, files: [...files, ...newFiles] }));
      return (activeRun ??= readQueuedFiles());
    },

    answerQuestion(fileId, answers) {
      updateFile(fileId, (file) => ({
        answers: { ...file.answers, ...answers },
        outcome: { status: 'queued' },
      }));
      return (activeRun ??= readQueuedFiles());
    },

    selectCandidates: (candidateIds, isSelected) => updateCandidates(candidateIds, { isSelected }),

    renameCandidate(candidateId, name) {
      updateCandidates([candidateId], { name });
      store.setState({ hasEdits: true });
    },

    chooseBoat: (boatKey, boat) =>
      store.setState(({ boatChoices }) => ({
        boatChoices: { ...boatChoices, [boatKey]: boat },
        hasEdits: true,
      })),

    chooseOwnBoat(fleetKey, ownBoatKey) {
      const state = store.getState();
      const boatChoices = { ...state.boatChoices };
      const isOwnByBoatKey = { ...state.isOwnByBoatKey };
      for (const { boatKey } of state.candidates.filter(
        (candidate) => candidate.fleetKey === fleetKey,
      )) {
        const isOwn = boatKey === ownBoatKey;
        isOwnByBoatKey[boatKey] = isOwn;
        // The answer replaces an earlier choice that contradicts it.
        if (boatChoices[boatKey]?.isRival === isOwn) delete boatChoices[boatKey];
      }
      store.setState({ boatChoices, isOwnByBoatKey });
    },

    async saveSelection() {
      await clock.yieldToUi();
      const state = store.getState();
      const assignedBoats = assignBoats(state, {
        boats: repositories.boats.listBoats(),
        activeBoat: boats.findActiveBoat(),
        t: i18n.t,
      });
      const selection = state.candidates.filter(({ isSelected }) => isSelected);
      return saveCandidates(dependencies, selection, assignedBoats);
    },

    discardImport: () => store.setState(store.getInitialState()),
  };
}
