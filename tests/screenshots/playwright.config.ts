import { defineConfig } from '@playwright/test';
import e2eConfig from '../e2e/playwright.config';

export default defineConfig(e2eConfig, { testDir: '.', timeout: 300_000, use: { deviceScaleFactor: 2 } });
