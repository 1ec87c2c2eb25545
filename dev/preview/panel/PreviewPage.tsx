import { SECOND_MS } from '@cityvane/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import { mapValues } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { controlClient } from '../page-setup';
import { ActivityPanel } from './ActivityPanel';
import { APP_FRAME_ID } from './app-frame';
import { ControlPanel } from './ControlPanel';
import { SelectField } from './SelectField';

const SCREEN_SIZES = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

const SCREEN_SIZE_LABELS = mapValues(
  SCREEN_SIZES,
  ({ width, height }) => `${width} × ${height}`,
);

/** An iframe's CSS `color-scheme` sets `prefers-color-scheme` inside it. */
const COLOR_SCHEME_LABELS = {
  'light dark': 'As this computer',
  light: 'Light',
  dark: 'Dark',
};

export function PreviewPage(): ReactElement {
  const [size, setSize] = useState<keyof typeof SCREEN_SIZES>('regular');
  const [colorScheme, setColorScheme] = useState('light dark');
  const statusQuery = useQuery({
    queryKey: ['status'],
    queryFn: controlClient.getStatus,
    refetchInterval: SECOND_MS,
  });
  const mutation = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onSettled: () => statusQuery.refetch(),
  });
  const errorMessage = statusQuery.isError
    ? 'The dev server does not answer. Is npm run dev running?'
    : mutation.error?.message;

  const screenFields = (
    <>
      <SelectField
        label="Screen"
        value={size}
        optionLabels={SCREEN_SIZE_LABELS}
        onChange={setSize}
      />
      <SelectField<string>
        label="Appearance"
        value={colorScheme}
        optionLabels={COLOR_SCHEME_LABELS}
        onChange={setColorScheme}
      />
    </>
  );

  return (
    <main>
      <iframe
        id={APP_FRAME_ID}
        title="Cityvane"
        src="app.html"
        style={{ ...SCREEN_SIZES[size], colorScheme }}
      />
      <aside>
        <h1>Cityvane preview</h1>
        {errorMessage && <p role="alert">{errorMessage}</p>}
        {statusQuery.data && (
          <fieldset disabled={mutation.isPending}>
            <ControlPanel
              status={statusQuery.data}
              runAction={mutation.mutate}
              screenFields={screenFields}
            />
            <ActivityPanel
              status={statusQuery.data}
              runAction={mutation.mutate}
            />
          </fieldset>
        )}
      </aside>
    </main>
  );
}
