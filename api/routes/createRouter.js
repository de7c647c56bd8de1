import express from 'express';

import { createDatasetHandler, createVersionHandler } from './dataRoutes.js';
import { createHealthHandler } from './healthRoute.js';
import { createNoticesHandler } from './noticesRoute.js';
import { createSearchHandler } from './searchRoute.js';

export function createRouter({ pool, datasetCache, noticeFeed }) {
  return express
    .Router()
    .get('/health', createHealthHandler(pool))
    .get('/data/version', createVersionHandler(datasetCache))
    .get('/data/institutions.json', createDatasetHandler(datasetCache))
    .get('/search', createSearchHandler(datasetCache))
    .get('/notices', createNoticesHandler(noticeFeed));
}
