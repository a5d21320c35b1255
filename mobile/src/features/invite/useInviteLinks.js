import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../store/ServicesContext';
import { findInviteToken } from './inviteLink';
import { inviteOpened } from './inviteSlice';

/** Makes each invite link that opens the app the pending invite. */
export const useInviteLinks = () => {
  const dispatch = useDispatch();
  const { links } = useServices();

  useEffect(
    () =>
      links.subscribe((url) => {
        const inviteToken = findInviteToken(url);
        if (inviteToken !== null) {
          dispatch(inviteOpened(inviteToken));
        }
      }),
    [dispatch, links],
  );
};
