import * as vitest from 'vitest';
import { defineApiContract } from '../../backend/tests/contract/apiContract';
import { createMemoryPhotoStorage } from '../../dev/server/memory/memoryPhotoStorage';
import { createMemoryRepositories } from '../../dev/server/memory/memoryRepositories';

defineApiContract(vitest, () => ({
  repositories: createMemoryRepositories(),
  photoStorage: createMemoryPhotoStorage(),
}));
