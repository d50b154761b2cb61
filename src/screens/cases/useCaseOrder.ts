import { haversineM, type Point } from '@doorproof/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  selectSettings,
  settingsChanged,
  useAppDispatch,
  useAppSelector,
  useField,
  type Settings,
} from '../../redux';

// Smaller moves are GPS drift, and would shuffle the list under the thumb.
const RESORT_AFTER_M = 100;

/** The chosen order, and for nearest first the position to measure from, once there is one. */
export function useCaseOrder() {
  const dispatch = useAppDispatch();
  const { position } = useField();
  const { caseSort } = useAppSelector(selectSettings);
  const nearest = caseSort === 'nearest';
  const following = useIsFocused() && nearest;
  const [here, setHere] = useState<Point | null>(null);

  useEffect(() => {
    if (following) {
      return position.follow(fix =>
        setHere(last =>
          last && haversineM(last, fix) < RESORT_AFTER_M ? last : fix,
        ),
      );
    }
  }, [following, position]);

  function choose(chosen: Settings['caseSort']) {
    dispatch(settingsChanged({ caseSort: chosen }));
    if (chosen === 'nearest') {
      void position.askPermission();
    }
  }

  return { sort: caseSort, choose, from: nearest ? here : null };
}
