import {createContext, useContext} from 'react';

export const RuntimeContext = createContext(null);

export const usePlatformServices = () =>
  useContext(RuntimeContext).platformServices;

export const useSessionManager = () =>
  useContext(RuntimeContext).sessionManager;
