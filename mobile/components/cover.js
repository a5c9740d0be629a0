import {create} from 'zustand';

/** The element that hides the whole app, or null. */
export const useCover = create(() => ({cover: null}));

export const showCover = cover => useCover.setState({cover});
