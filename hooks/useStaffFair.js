import { useDispatch, useSelector } from 'react-redux';
import { selectStaffFairId, staffFairChosen } from '../redux/preferencesSlice';

/**
 * Selects the fair that staff work at from `fairs`, which are today's. `fair`
 * is undefined when there is none, or while `needsChoice`.
 *
 * `chooseFair` takes a fair's ID.
 */
export default function useStaffFair(fairs) {
  const dispatch = useDispatch();
  const chosenFairId = useSelector(selectStaffFairId);
  const fair =
    fairs.length === 1 ? fairs[0] : fairs.find(({ id }) => id === chosenFairId);

  return {
    fair,
    chooseFair: fairId => dispatch(staffFairChosen(fairId)),
    needsChoice: fairs.length > 1 && !fair,
  };
}
