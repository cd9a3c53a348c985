/** Returns the Power Query formula that loads the register. docs/reports.md explains it. */
export const buildPowerQuery = (apiUrl, key) => `let
  Response = Web.Contents("${apiUrl}", [
    RelativePath = "reports/assets.xlsx",
    Headers = [Authorization = "Api-Key ${key}"]
  ]),
  Sheet = Excel.Workbook(Response, true){0}[Data]
in
  Sheet`;
