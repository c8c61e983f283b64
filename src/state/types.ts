import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import type { TaskQueue } from './taskQueue';

/**
 * Each slice adds its own key by module augmentation, so that subjects can
 * type their selectors without importing the store, which imports them.
 */
export interface RootState {}

export interface ThunkContext {
  services: Services;
  taskQueue: TaskQueue;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  ThunkContext
>;
