import { api, type ExportContactsApiArg, type ExportSalesApiArg } from './generated';

/**
 * The export routes as bytes. Their generated queries decode text, which drops the byte order
 * mark that spreadsheets need in order to read UTF-8.
 */
export const { useDownloadSalesMutation, useDownloadContactsMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    downloadSales: build.mutation<Uint8Array<ArrayBuffer>, ExportSalesApiArg>({
      query: ({ businessId, ...params }) => ({
        url: `/businesses/${businessId}/sales/export`,
        params,
        isBinary: true,
      }),
    }),
    downloadContacts: build.mutation<Uint8Array<ArrayBuffer>, ExportContactsApiArg>({
      query: ({ businessId }) => ({
        url: `/businesses/${businessId}/contacts/export`,
        isBinary: true,
      }),
    }),
  }),
});
