import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderPage } from './page-setup';
import { PreviewPage } from './panel/PreviewPage';

const queryClient = new QueryClient({
  // The dev server is local, so it is reachable when the computer is offline.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

renderPage(
  <QueryClientProvider client={queryClient}>
    <PreviewPage />
  </QueryClientProvider>,
);
