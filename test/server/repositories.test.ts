import { createMemoryRepositories } from '@luffline/dev/server/repositories/createMemoryRepositories';

import { describeRepositoryContracts } from './contracts';

const repositories = createMemoryRepositories();

describeRepositoryContracts(() => repositories);
