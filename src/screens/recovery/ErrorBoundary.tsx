import type {PropsWithChildren} from 'react';

export const ErrorBoundary = ({children}: PropsWithChildren) => children;
