export interface LinkSource {}
