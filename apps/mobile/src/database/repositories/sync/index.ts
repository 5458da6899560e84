import type { RepositoryContext } from '../context';
import { createAccountRepository, type AccountRepository } from './accountRepository';
import { createDownloadRepository, type DownloadRepository } from './downloadRepository';
import { createDuplicateRepository, type DuplicateRepository } from './duplicateRepository';
import { createOwnershipRepository, type OwnershipRepository } from './ownershipRepository';
import { createRequestRepository, type RequestRepository } from './requestRepository';
import { createUploadRepository, type UploadRepository } from './uploadRepository';

export interface SyncRepositories {
  accounts: AccountRepository;
  downloads: DownloadRepository;
  duplicates: DuplicateRepository;
  ownership: OwnershipRepository;
  requests: RequestRepository;
  uploads: UploadRepository;
}

export function createSyncRepositories(context: RepositoryContext): SyncRepositories {
  return {
    accounts: createAccountRepository(context),
    downloads: createDownloadRepository(context),
    duplicates: createDuplicateRepository(context),
    ownership: createOwnershipRepository(context),
    requests: createRequestRepository(context),
    uploads: createUploadRepository(context),
  };
}
