export const propertyQueries = {}
