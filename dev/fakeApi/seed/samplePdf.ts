/** One page that reads "Keelmark sample document". `xref` holds the objects' byte offsets. */
export const SAMPLE_PDF = Buffer.from(`%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 595 842]>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /Contents 4 0 R /Resources <</Font <</F1 5 0 R>>>>>> endobj
4 0 obj <</Length 55>>
stream
BT /F1 24 Tf 72 760 Td (Keelmark sample document) Tj ET
endstream endobj
5 0 obj <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>> endobj
xref
0 6
0000000000 65535 f\r
0000000009 00000 n\r
0000000056 00000 n\r
0000000135 00000 n\r
0000000231 00000 n\r
0000000334 00000 n\r
trailer <</Size 6 /Root 1 0 R>>
startxref
402
%%EOF
`);
