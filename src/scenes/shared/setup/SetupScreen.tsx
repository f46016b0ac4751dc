import type {ReactElement} from 'react';
import {Screen, type ScreenProps} from 'components/Screen';
import {CompetitionHeader} from 'scenes/shared/navigation/CompetitionHeader';
import {ReadOnlyBanner} from './ReadOnlyBanner';

/** The frame of a scene that edits one part of the set-up. */
export function SetupScreen({
  title,
  ...screenProps
}: Omit<ScreenProps, 'header'> & {title: string}): ReactElement {
  return (
    <Screen
      {...screenProps}
      header={
        <>
          <CompetitionHeader title={title} />
          <ReadOnlyBanner />
        </>
      }
    />
  );
}
