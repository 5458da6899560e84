import { createMemoryRepositories } from '@luffline/dev/server/repositories/createMemoryRepositories';

import { describeRepositoryContracts } from './contracts';

const repositories = createMemoryRepositories();

afterAll(() => repositories.close());

describeRepositoryContracts(() => repositories);
