<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kitproof preview</title>
    <link rel="icon" href="data:," />
    <style>
      /* font faces */
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: flex-start;
        gap: 24px;
        margin: 0;
        padding: 16px;
        background: #cfd6de;
        color: #2e2929;
        font:
          14px Nunito-Regular,
          sans-serif;
      }
      iframe {
        max-height: calc(100vh - 32px);
        border: 0;
        border-radius: 28px;
        background: #fff;
        box-shadow: 0 10px 30px #0003;
      }
      form {
        display: grid;
        gap: 10px;
        width: 280px;
        padding: 18px;
        border-radius: 14px;
        background: #fff;
      }
      h1,
      h2 {
        margin: 0;
        font: 15px Poppins-SemiBold;
      }
      label {
        display: flex;
        justify-content: space-between;
        align-items: center;
        gap: 12px;
      }
      select,
      input[type='file'],
      input[type='text'] {
        box-sizing: border-box;
        width: 160px;
        padding: 4px;
        font: inherit;
      }
      button {
        padding: 4px;
        font: inherit;
      }
      p {
        margin: 0;
      }
      @media (max-width: 480px) {
        body {
          padding: 0;
        }
        iframe {
          width: 100vw;
          height: 100vh;
          max-height: none;
          border-radius: 0;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Kitproof" src="/preview/app"></iframe>
    <form>
      <h1>Device stand-ins</h1>
      <label
        >Screen
        <select name="screenSize">
          <option value="390x844">Phone</option>
          <option value="320x640">Small phone</option>
          <option value="820x1180">Tablet, portrait</option>
          <option value="1180x820">Tablet, landscape</option>
        </select></label
      >
      <label
        >Airplane mode <input type="checkbox" name="isAirplaneMode"
      /></label>
      <label
        >Position
        <select name="position">
          <option value="leeds">At Leeds Depot</option>
          <option value="york">At York Yard</option>
          <option value="away">2 km from Leeds Depot</option>
          <option value="inaccurate">Weak GPS signal</option>
          <option value="mocked">Mocked</option>
          <option value="timeout">Timeout</option>
        </select></label
      >
      <label
        >Camera
        <select name="cameraSample">
          <option value="">Choose a file</option>
        </select></label
      >
      <label
        >Next photo kills the app
        <input type="checkbox" name="isKilledByCamera"
      /></label>
      <label
        >Scan a sample
        <select id="scanSample">
          <option value="">Choose a barcode</option>
        </select></label
      >
      <label
        >Scan an image
        <input type="file" id="scanFile" accept="image/png,image/jpeg"
      /></label>
      <label
        >Biometrics
        <select name="biometrics">
          <option value="succeeded">Recognised</option>
          <option value="cancelled">Cancelled</option>
          <option value="failed">Not recognised</option>
          <option value="locked_out">Locked out</option>
          <option value="not_enrolled">Nothing enrolled</option>
          <option value="unavailable">No sensor</option>
        </select></label
      >
      <label
        >Background
        <select name="backgroundTask">
          <option value="periodic">As on Android</option>
          <option value="discretionary">As on iOS</option>
          <option value="disabled">Turned off</option>
        </select></label
      >
      <button type="button" id="backgroundRun">Run the background task</button>
      <label
        >Storage is full <input type="checkbox" name="isStorageFull"
      /></label>
      <label
        >Open link
        <input type="text" id="link" placeholder="kitproof://assets/…"
      /></label>
      <h2>Permissions</h2>
      <label>Camera <input type="checkbox" name="cameraPermission" /></label>
      <label
        >Location <input type="checkbox" name="locationPermission"
      /></label>
      <label
        >Precise location
        <input type="checkbox" name="preciseLocationPermission"
      /></label>
      <label
        >Notifications <input type="checkbox" name="notificationsPermission"
      /></label>
      <h2>Test logins</h2>
      <p id="logins"></p>
    </form>
    <script type="module" src="/preview/controlPanel.js"></script>
  </body>
</html>
