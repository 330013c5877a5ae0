import { defineConfig } from 'vitest/config';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

// The long run: 500 sequences for each seed. Each seed is a project, so that the seeds run in parallel.
export default defineConfig({
  test: {
    projects: SEEDS.map((seed) => ({
      test: {
        name: `seed ${seed}`,
        include: ['tests/integration/simulation/*.test.ts'],
        env: { SIMULATION_SEED: String(seed), SIMULATION_SEQUENCES: '500' },
      },
    })),
  },
});
