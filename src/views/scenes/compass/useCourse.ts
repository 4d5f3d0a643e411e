import { convertFromTrue } from '~/lib/geo/north';
import { useAppSelector } from '~/store/hooks';
import { selectCourseDeg, selectDisplayNorth } from '~/store/selectors';

export const useCourse = () => {
  const courseDeg = useAppSelector(selectCourseDeg);
  const north = useAppSelector(selectDisplayNorth);

  return courseDeg === null ? null : convertFromTrue(courseDeg, north);
};
