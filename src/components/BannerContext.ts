import { createContext, type ReactNode } from 'react';

/** What every `Screen` renders under its header. */
export const BannerContext = createContext<ReactNode>(null);
