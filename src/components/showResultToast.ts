import { describeError } from '../api/errorWording';
import { showErrorToast, showToast } from './toast';

/** Awaits `request`, and shows `successMessage` or why it failed. Returns whether it succeeded. */
export async function showResultToast(
  request: Promise<unknown>,
  successMessage: string,
): Promise<boolean> {
  try {
    await request;
    showToast(successMessage);
    return true;
  } catch (error) {
    showErrorToast(describeError(error));
    return false;
  }
}
