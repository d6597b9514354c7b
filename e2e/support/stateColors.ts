/** As `toHaveCSS` reports them. */
export const CAUTION_YELLOW = 'rgb(255, 201, 64)';
export const OFFLINE_GREY = 'rgb(163, 174, 200)';
