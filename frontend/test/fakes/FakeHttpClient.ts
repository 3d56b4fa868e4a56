import { NETWORK_ERROR, type ApiError, type ApiResult } from '@/integrations/apiResult';
import type { HttpClient, HttpRequest } from '@/integrations/httpClient';

type RequestHandler = (request: HttpRequest) => ApiResult | Promise<ApiResult>;

/** `route` has the form "POST /oc/:id/messages". */
function matchesRoute({ method = 'GET', path }: HttpRequest, route: string) {
  return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(`${method} ${path}`);
}

/** The latest matching stub answers a request. A request without a stub stays pending. */
export class FakeHttpClient implements HttpClient {
  isReachable = true;
  private requests: HttpRequest[] = [];
  private stubs: { route: string; handler: RequestHandler }[] = [];

  stubHandler(route: string, handler: RequestHandler) {
    this.stubs.unshift({ route, handler });
  }

  stubResponse(route: string, data: unknown = null) {
    this.stubHandler(route, () => ({ data }));
  }

  stubError(route: string, status: number, code: ApiError['code'], message: string = code) {
    this.stubHandler(route, () => ({ error: { status, code, message } }));
  }

  getRequests(route: string) {
    return this.requests.filter((request) => matchesRoute(request, route));
  }

  async sendRequest(request: HttpRequest): Promise<ApiResult> {
    if (!this.isReachable) return { error: NETWORK_ERROR };
    this.requests.push(request);
    const stub = this.stubs.find(({ route }) => matchesRoute(request, route));
    return stub ? stub.handler(request) : new Promise(() => {});
  }
}
