import { ENDPOINTS, pathPattern } from "@student-deals/shared/contracts/everyEndpoint";

export const endpointAt = (method: string, path: string) =>
  ENDPOINTS.find((endpoint) => endpoint.method === method && pathPattern(endpoint).test(path));
