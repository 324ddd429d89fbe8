import { createContext, type ReactNode } from 'react';

export type SignInExtrasRenderer = () => ReactNode;

export const SignInExtrasContext = createContext<SignInExtrasRenderer | undefined>(undefined);
