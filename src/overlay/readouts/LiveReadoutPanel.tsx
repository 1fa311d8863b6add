import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {readoutLayoutAtom, readoutsAtom} from '@/atoms/readouts';
import type {HorizontalSide} from '@/models/Geometry';

import ReadoutPanel from './ReadoutPanel';

/** Subscribes here, so that a fix re-renders the readouts and not the window. */
export default function LiveReadoutPanel({
  handleSide,
}: {
  handleSide: HorizontalSide;
}): ReactElement {
  const readouts = useAtomValue(readoutsAtom);
  const layout = useAtomValue(readoutLayoutAtom);
  return (
    <ReadoutPanel readouts={readouts} layout={layout} handleSide={handleSide} />
  );
}
